export default {
  platform: 'web',
  setHandler(handleError) {
    window.addEventListener('error', ({ error }) => handleError(error, { isFatal: true }));
    window.addEventListener('unhandledrejection', ({ reason }) =>
      handleError(reason, { isFatal: false }),
    );
  },
};

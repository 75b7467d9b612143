const MESSAGES_BY_STATUS = {
  400: 'Bad Request',
  401: 'Authorization Error',
  429: 'Rate Limit Exceeded',
};

export const createFault = (status, { resource, field, code = 'invalid' }) =>
  Response.json(
    { message: MESSAGES_BY_STATUS[status], errors: [{ resource, field, code }] },
    { status },
  );

export const createClientFault = () => createFault(401, { resource: 'Application', field: '' });

export const createEmptyResponse = (status) => new Response(null, { status });

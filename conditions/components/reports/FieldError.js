import AppText from '../../../common/components/AppText';

export default function FieldError({ message }) {
  return (
    Boolean(message) && (
      <AppText role="alert" variant="caption" color="dangerText">
        {message}
      </AppText>
    )
  );
}

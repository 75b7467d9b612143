import TextField from '../../common/components/TextField';

export default function EmailField(inputProps) {
  return (
    <TextField
      label="E-mail address"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...inputProps}
    />
  );
}

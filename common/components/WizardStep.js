import AppText from './AppText';
import Button from './Button';
import ProgressBar from './ProgressBar';
import Row from './Row';
import Screen from './Screen';

/** One question of a wizard. `next` and `back` hold button props. */
export default function WizardStep({ stepNumber, stepCount, title, hint, next, back, children }) {
  const footer = next && (
    <Row>
      {back && <Button variant="secondary" label="Back" {...back} />}
      <Button grow label="Next" {...next} />
    </Row>
  );
  return (
    <Screen footer={footer}>
      <ProgressBar label={`Step ${stepNumber} of ${stepCount}`} fraction={stepNumber / stepCount} />
      <AppText variant="title">{title}</AppText>
      {Boolean(hint) && <AppText color="muted">{hint}</AppText>}
      {children}
    </Screen>
  );
}

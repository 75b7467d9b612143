import { StyleSheet } from 'react-native';
import AppText from '../../common/components/AppText';
import Card from '../../common/components/Card';
import ChipGroup from '../../common/components/ChipGroup';
import Column from '../../common/components/Column';
import Row from '../../common/components/Row';
import SwitchRow from '../../common/components/SwitchRow';
import TextField from '../../common/components/TextField';
import useFormatters from '../../common/hooks/useFormatters';
import { spacing } from '../../common/theme';

const WEIGHT_HINTS = { g: 'Grams, or 1.2 kg, 14 oz', oz: 'Ounces, or 2 lb, 400 g' };
const MAX_CHIP_LABEL_LENGTH = 28;

const toChipOption = ({ id, label }) => ({
  value: id,
  label: label.length > MAX_CHIP_LABEL_LENGTH ? `${label.slice(0, MAX_CHIP_LABEL_LENGTH)}…` : label,
});

/** `form` comes from useGearItemForm. */
export default function GearItemFields({ form, headings, autoFocus }) {
  const { units } = useFormatters();
  const { values, setValue, getInputProps } = form;
  return (
    <>
      <TextField label="Name" autoFocus={autoFocus} {...getInputProps('name')} />
      <Row gap={spacing.gap} style={styles.amounts}>
        <TextField
          fill
          label="Weight of one"
          hint={WEIGHT_HINTS[units.weight]}
          keyboardType="numbers-and-punctuation"
          autoCapitalize="none"
          autoCorrect={false}
          {...getInputProps('weight')}
        />
        <Column style={styles.quantity}>
          <TextField
            label="Quantity"
            inputMode="decimal"
            selectTextOnFocus
            {...getInputProps('quantity')}
          />
        </Column>
      </Row>
      <Column gap={0}>
        <AppText variant="label" color="muted">
          Category
        </AppText>
        <ChipGroup
          label="Category"
          options={headings.map(toChipOption)}
          value={values.heading.id}
          onChange={(headingId) =>
            setValue(
              'heading',
              headings.find(({ id }) => id === headingId),
            )
          }
        />
      </Column>
      <Card isList>
        <SwitchRow
          title="Worn"
          subtitle="One is on you, and any spares are carried"
          value={values.isWorn}
          onChange={(isWorn) => setValue('isWorn', isWorn)}
        />
        <SwitchRow
          title="Consumable"
          subtitle="Food, water or fuel, left out of base weight"
          value={values.isConsumable}
          onChange={(isConsumable) => setValue('isConsumable', isConsumable)}
        />
      </Card>
      <TextField multiline label="Description" {...getInputProps('description')} />
      <TextField
        label="Web link"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        {...getInputProps('url')}
      />
      <TextField label="Price" inputMode="decimal" {...getInputProps('price')} />
    </>
  );
}

const styles = StyleSheet.create({
  amounts: { alignItems: 'flex-start' },
  quantity: { width: 104 },
});

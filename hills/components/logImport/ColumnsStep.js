import { useMemo, useState } from 'react';
import AppText from '../../../common/components/AppText';
import Card from '../../../common/components/Card';
import ChipGroup from '../../../common/components/ChipGroup';
import ListRow from '../../../common/components/ListRow';
import Notice from '../../../common/components/Notice';
import Sheet from '../../../common/components/Sheet';
import SwitchRow from '../../../common/components/SwitchRow';
import WizardStep from '../../../common/components/WizardStep';
import { COLUMN_ROLES } from '../../services/logImport/headers';
import { canIdentifyHills } from '../../services/logImport/matchRows';

const MAX_EXAMPLE_LENGTH = 40;
const ROLE_OPTIONS = [
  ...COLUMN_ROLES.map(({ id, label }) => ({ value: id, label })),
  { value: null, label: 'Ignore' },
];

function describeColumns({ headers, rows }) {
  return headers.map((header, index) => ({
    index,
    title: header || `Column ${index + 1}`,
    example:
      rows
        .find((row) => row.cells[index])
        ?.cells[index].trim()
        .slice(0, MAX_EXAMPLE_LENGTH) ?? 'Empty',
  }));
}

export default function ColumnsStep({ wizard, ...stepProps }) {
  const { source, options, updateOptions, setStep } = wizard;
  const { roles } = options;
  const [editedColumn, setEditedColumn] = useState(null);
  const columns = useMemo(() => describeColumns(source.table), [source]);
  const isComplete = canIdentifyHills(roles);

  function assignRole(role) {
    const otherRoles = roles.map((current) =>
      current === role && role !== 'date' ? null : current,
    );
    updateOptions({
      roles: otherRoles.map((current, index) => (index === editedColumn.index ? role : current)),
    });
    setEditedColumn(null);
  }

  return (
    <WizardStep
      {...stepProps}
      title="Are these columns right?"
      hint="Tap a column to change what it holds."
      back={{ onPress: () => setStep('source') }}
      next={{ disabled: !isComplete, onPress: () => setStep('list') }}
    >
      {!isComplete && (
        <Notice
          tone="warning"
          message="Choose the column that holds the hill’s name or DoBIH number."
        />
      )}
      <Card isList>
        {columns.map((column) => (
          <ListRow
            key={column.index}
            title={column.title}
            subtitle={column.example}
            onPress={() => setEditedColumn(column)}
            trailing={
              <AppText variant="label" color={roles[column.index] ? 'link' : 'muted'}>
                {ROLE_OPTIONS.find((option) => option.value === roles[column.index]).label}
              </AppText>
            }
          />
        ))}
      </Card>
      {(roles.includes('date') || roles.includes('climbed')) && (
        <Card isList>
          <SwitchRow
            title="Month comes first"
            subtitle={`3/5/2019 is read as ${options.isMonthFirst ? '5 March' : '3 May'}.`}
            value={options.isMonthFirst}
            onChange={(isMonthFirst) => updateOptions({ isMonthFirst })}
          />
          {!roles.includes('climbed') && (
            <SwitchRow
              title="Count rows with no date"
              subtitle="Leave this off if the log also lists hills you have yet to climb."
              value={options.countsUndatedRows}
              onChange={(countsUndatedRows) => updateOptions({ countsUndatedRows })}
            />
          )}
        </Card>
      )}
      {editedColumn && (
        <Sheet title={`What is in “${editedColumn.title}”?`} onClose={() => setEditedColumn(null)}>
          <ChipGroup
            label="Column contents"
            options={ROLE_OPTIONS}
            value={roles[editedColumn.index]}
            onChange={assignRole}
          />
        </Sheet>
      )}
    </WizardStep>
  );
}

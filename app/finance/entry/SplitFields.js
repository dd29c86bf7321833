import { useFieldArray, useFormContext, useWatch } from 'react-hook-form';
import { restOfSplit } from '@/domain/finance/entryForm';
import { formatMoney, plainAmount } from '@/domain/money';
import { MOST_SHARES, WAGES_CATEGORY } from '@/domain/tables/finance';
import {
  Button,
  Column,
  IconButton,
  Panel,
  Row,
  SelectField,
  Text,
  TextField,
  ToggleField,
} from '@/src/components';
import { deviceLocale } from '@/src/device/locale';

const EMPTY = { categoryId: '', cents: '', toCharter: true };

function LeftToShare({ left, currency }) {
  const amount = formatMoney(Math.abs(left), currency);
  const [words, tone] = [
    [`${amount} too much`, 'danger'],
    ['Nothing left to share', 'good'],
    [`${amount} left to share`, 'caution'],
  ][Math.sign(left) + 1];
  return (
    <Text variant="small" tone={tone} aria-live="polite">
      {words}
    </Text>
  );
}

/** The shares of a split. One that is left empty takes the rest. */
export function SplitFields({ categories }) {
  const { getValues, setValue } = useFormContext();
  const { fields, append, remove, replace } = useFieldArray({ name: 'split' });
  const [cents, currency, split, charterId] = useWatch({ name: ['cents', 'currency', 'split', 'charterId'] });
  const { left, takes } = restOfSplit({ cents, currency, split }, deviceLocale());

  function drop(index) {
    if (fields.length > 2) return remove(index);
    setValue('categoryId', split[1 - index].categoryId);
    return replace([]);
  }

  if (fields.length === 0) {
    const begin = () => replace([{ ...EMPTY, categoryId: getValues('categoryId') }, EMPTY]);
    return <Button label="Split between categories" icon="git-branch-outline" onPress={begin} />;
  }
  return (
    <Panel title="Split" aside={<LeftToShare left={left} currency={currency} />}>
      {fields.map(({ id }, index) => (
        <Column key={id} gap="none">
          <Row gap="xs" align="flex-start">
            <SelectField
              grow
              unlabelled
              name={`split.${index}.categoryId`}
              label={`Category ${index + 1}`}
              options={categories.filter(({ value }) => value !== WAGES_CATEGORY)}
            />
            <Column style={{ width: '36%' }}>
              <TextField
                unlabelled
                name={`split.${index}.cents`}
                label={`Share ${index + 1}`}
                placeholder={plainAmount(index === takes ? left : 0, currency)}
                inputMode="decimal"
                autoComplete="off"
                style={{ textAlign: 'right' }}
              />
            </Column>
            <IconButton
              icon="close"
              label={`Remove share ${index + 1}`}
              repeatable={false}
              onPress={() => drop(index)}
              style={{ marginRight: -10 }}
            />
          </Row>
          {charterId ? (
            <ToggleField name={`split.${index}.toCharter`} label={`Share ${index + 1} is the charter’s`} />
          ) : null}
        </Column>
      ))}
      {fields.length < MOST_SHARES && (
        <Button
          kind="quiet"
          icon="add"
          label="Add a category"
          onPress={() => append(EMPTY, { shouldFocus: false })}
        />
      )}
    </Panel>
  );
}

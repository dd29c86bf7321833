import { memo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { cellOf, cellText } from '@/domain/finance/yearPlan';
import { formatMoney } from '@/domain/money';
import { Input, Text } from '@/src/components';
import { colours, fonts, radius, space, tinted } from '@/src/theme';

export const figureOf = (cents) => (cents ? formatMoney(cents).replace(/\.00$/, '') : '');

export const Figure = ({ cents, strong }) => (
  <Text
    variant="figureSmall"
    tone={strong ? 'text' : 'secondary'}
    align="right"
    allowFontScaling={false}
    style={styles.figure}
  >
    {figureOf(cents) || '–'}
  </Text>
);

/** One budget. It is a box for many lines, since one for a single line would lose the rows of what is pasted. */
export const PlanCell = memo(function PlanCell({
  label,
  categoryId,
  month,
  cents,
  typed,
  isChanged,
  error,
  actions,
}) {
  const [isTyping, setTyping] = useState(false);
  const at = { categoryId, month };
  // Rubbing out the last figure of "1,500" would leave one and a half.
  const value = isTyping || error ? (typed ?? cellText(cents)) : figureOf(cents);
  return (
    <Input
      ref={(input) => void actions.current.inputs.set(cellOf(at), input)}
      label={label}
      value={value}
      placeholder="–"
      invalid={error}
      inputMode="decimal"
      multiline
      numberOfLines={1}
      blurOnSubmit
      selectTextOnFocus
      allowFontScaling={false}
      onChangeText={(text) => actions.current.change(text, at)}
      onFocus={() => setTyping(true)}
      onBlur={() => setTyping(false)}
      onSubmitEditing={() => actions.current.moveDown(at)}
      frameStyle={[styles.frame, isChanged && tinted(error ? 'danger' : 'caution')]}
      style={styles.text}
    />
  );
});

const styles = StyleSheet.create({
  figure: { paddingHorizontal: 6 },
  frame: { paddingLeft: 0, borderRadius: radius.tag, borderColor: colours.panel },
  text: {
    minHeight: 0,
    height: 42,
    paddingVertical: space.md,
    paddingRight: 5,
    textAlign: 'right',
    fontFamily: fonts.mono,
    fontSize: 12,
    lineHeight: 18,
    overflow: 'hidden',
  },
});

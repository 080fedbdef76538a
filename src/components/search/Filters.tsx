import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { CATEGORIES, DIFFICULTIES } from '../../constants/catalogue';
import { COMMON } from '../../constants/strings/common';
import { SEARCH } from '../../constants/strings/search';
import { SPACE } from '../../constants/theme';
import type { ScoreFilter } from '../../lib/api/catalogue';
import { FilterChips } from './FilterChips';

interface Props {
  filter: ScoreFilter;
  onChange(changes: ScoreFilter): void;
  oneLine: boolean;
}

function Line({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.line}
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  );
}

export function Filters({ filter, onChange, oneLine }: Props) {
  const categories = (
    <FilterChips
      label={SEARCH.category}
      options={CATEGORIES}
      nameOf={(category) => COMMON.categories[category]}
      chosen={filter.category}
      onChoose={(category) => onChange({ category })}
    />
  );
  const difficulties = (
    <FilterChips
      label={SEARCH.difficulty}
      options={DIFFICULTIES}
      nameOf={(level) => `${level} ${COMMON.levelName(level)}`}
      chosen={filter.difficulty}
      onChoose={(difficulty) => onChange({ difficulty })}
    />
  );
  const access = (
    <FilterChips
      label={SEARCH.access}
      options={[false, true]}
      nameOf={SEARCH.accessName}
      chosen={filter.vip}
      onChoose={(vip) => onChange({ vip })}
    />
  );
  const more = (
    <>
      {access}
      {difficulties}
    </>
  );
  return (
    <>
      <Line>
        {categories}
        {oneLine && more}
      </Line>
      {!oneLine && <Line>{more}</Line>}
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: SPACE.xl, paddingHorizontal: SPACE.l },
});

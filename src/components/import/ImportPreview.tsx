import { useCallback, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import type { DateOrder, ImportDraft, ImportRow } from '../../domain/import/importTypes';
import type { ImportPreviewState } from '../../hooks/useImport';
import { useLocale } from '../../hooks/useStores';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { columnStyles, Screen } from '../common/Screen';
import { SegmentedControl } from '../common/SegmentedControl';
import { Touchable } from '../common/Touchable';
import { DateOrderQuestion } from './DateOrderQuestion';
import { DraftRow, SkippedRowItem } from './PreviewRows';
import { TaskProgress } from './TaskProgress';

const TABS = ['drafts', 'skipped'] as const;

interface ImportPreviewProps {
  preview: ImportPreviewState;
  progress: number | null;
  onChooseFile(): void;
  onChooseDateOrder(order: DateOrder): void;
  onImport(drafts: ImportDraft[]): void;
}

/** Rows are selected unless their line number is in the set, so a re-read keeps the choices. */
function useDeselectedLines() {
  const [deselectedLines, setDeselectedLines] = useState<ReadonlySet<number>>(new Set());
  const toggleLine = useCallback((lineNumber: number) => {
    setDeselectedLines((previous) => {
      const lines = new Set(previous);
      if (!lines.delete(lineNumber)) lines.add(lineNumber);
      return lines;
    });
  }, []);
  return { deselectedLines, setDeselectedLines, toggleLine };
}

export function ImportPreview({
  preview,
  progress,
  onChooseFile,
  onChooseDateOrder,
  onImport,
}: ImportPreviewProps) {
  const { t } = useLocale();
  const { file, drafts, skippedRows, ambiguousDate, dateOrder } = preview;
  const { deselectedLines, setDeselectedLines, toggleLine } = useDeselectedLines();
  const [chosenTab, setChosenTab] = useState<(typeof TABS)[number]>('drafts');

  const rowsByTab: Record<typeof chosenTab, ImportRow[]> = { drafts, skipped: skippedRows };
  const tabs = TABS.filter((name) => rowsByTab[name].length > 0);
  const tab = tabs.includes(chosenTab) ? chosenTab : (tabs[0] ?? chosenTab);
  const selectedDrafts = drafts.filter(({ lineNumber }) => !deselectedLines.has(lineNumber));
  const isAllSelected = selectedDrafts.length === drafts.length;
  const needsDateOrder = ambiguousDate !== undefined && dateOrder === undefined;
  const hasNothingToImport = drafts.length === 0 && !needsDateOrder;
  const selectionLabel = t(isAllSelected ? 'import.selectNone' : 'import.selectAll');

  const header = (
    <View style={styles.header}>
      {hasNothingToImport &&
        (skippedRows.some(({ reason }) => reason === 'duplicate') ? (
          <Banner icon="checkmark-done-outline" message={t('import.nothingNew')} />
        ) : (
          <Banner icon="alert-circle-outline" isWarning message={t('import.errors.noEvents')} />
        ))}
      {ambiguousDate && (
        <DateOrderQuestion
          example={ambiguousDate}
          selectedOrder={dateOrder}
          onSelect={onChooseDateOrder}
        />
      )}
      {tabs.length > 1 && (
        <SegmentedControl
          label={file.name}
          values={TABS}
          selectedValue={tab}
          getLabel={(name) => t(`import.tabs.${name}`, { total: rowsByTab[name].length })}
          onChange={setChosenTab}
        />
      )}
      <View style={styles.fileLine}>
        <AppText variant="label" tone="textSecondary" numberOfLines={1} style={styles.fileName}>
          {file.name}
        </AppText>
        {tab === 'drafts' && (
          <Touchable
            label={selectionLabel}
            onPress={() =>
              setDeselectedLines(
                new Set(isAllSelected ? drafts.map(({ lineNumber }) => lineNumber) : []),
              )
            }
          >
            <AppText variant="labelStrong" tone="accent">
              {selectionLabel}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );

  const footer = hasNothingToImport ? (
    <Button label={t('import.chooseFile')} icon="folder-open-outline" onPress={onChooseFile} />
  ) : (
    <View style={styles.footer}>
      {progress !== null && <TaskProgress label={t('import.saving')} fraction={progress} />}
      <Button
        label={t('import.confirm', { count: selectedDrafts.length })}
        isLoading={progress !== null}
        isDisabled={needsDateOrder || selectedDrafts.length === 0}
        onPress={() => onImport(selectedDrafts)}
      />
    </View>
  );

  return (
    <Screen title={t('import.title')} isScrollable={false} footer={footer}>
      <FlatList
        data={rowsByTab[tab]}
        keyExtractor={({ lineNumber }) => String(lineNumber)}
        ListHeaderComponent={header}
        contentContainerStyle={[columnStyles.column, styles.list]}
        renderItem={({ item }) =>
          'reason' in item ? (
            <SkippedRowItem row={item} />
          ) : (
            <DraftRow
              draft={item}
              isSelected={!deselectedLines.has(item.lineNumber)}
              onToggle={toggleLine}
            />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm, paddingTop: spacing.xs, paddingBottom: spacing.lg },
  header: { gap: spacing.md, marginBottom: -spacing.sm },
  fileLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    minHeight: 44,
    marginTop: -spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  fileName: { flexShrink: 1 },
  footer: { gap: spacing.md },
});

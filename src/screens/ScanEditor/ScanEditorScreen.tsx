import {
  type NavigationAction,
  StackActions,
  type StaticScreenProps,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { useRef, useState } from 'react';

import { Button } from '@/components/common/Button';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { IconButton } from '@/components/common/IconButton';
import { Note } from '@/components/common/Note';
import { QueryState } from '@/components/common/QueryState';
import { SectionLabel } from '@/components/common/SectionLabel';
import { Row } from '@/components/common/Stack';
import { TextField } from '@/components/common/TextField';
import { Screen } from '@/components/layout/Screen';
import { UniverseSelector } from '@/components/market/UniverseSelector';
import { MAX_CONDITION_COUNT, MAX_SCAN_NAME_LENGTH, type ScanDefinition } from '@/domain/scans';
import { useDeleteScan, useSaveScan, useScanCatalog } from '@/hooks/queries/scans';
import { ApiError, getErrorMessage } from '@/services/api/errors';
import { pushToast } from '@/stores/toasts';

import { ConditionCard } from './ConditionCard';
import { useScanForm } from './useScanForm';

/** Without a `scan` the editor starts empty; a `scan` with no ID is saved as a new one. */
export type ScanEditorParams = { scan?: ScanDefinition };

export function ScanEditorScreen({ route }: StaticScreenProps<ScanEditorParams>) {
  const { scan } = route.params;
  const savedId = scan?.id;
  const navigation = useNavigation();
  const catalogQuery = useScanCatalog();
  const form = useScanForm(scan);
  const saveScan = useSaveScan();
  const deleteScan = useDeleteScan();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  const isFinished = useRef(false);

  usePreventRemove(form.isDirty, ({ data }) =>
    isFinished.current ? navigation.dispatch(data.action) : setBlockedAction(data.action),
  );

  function leaveEditor(action: NavigationAction) {
    isFinished.current = true;
    navigation.dispatch(action);
  }

  function showError(error: Error) {
    if (error instanceof ApiError && error.fields?.name) form.setNameError(error.fields.name);
    pushToast({ message: getErrorMessage(error), tone: 'error' });
  }

  function runDraft() {
    const draft = form.validateDraft({ requiresName: false });
    if (draft) navigation.navigate('ScanResults', { scan: draft, isDraft: true });
  }

  function saveDraft() {
    const draft = form.validateDraft({ requiresName: true });
    if (!draft) return;
    saveScan.mutate(
      { ...draft, id: savedId },
      {
        onError: showError,
        onSuccess: (saved) => {
          pushToast({ message: `Saved ${saved.name}`, tone: 'success' });
          leaveEditor(StackActions.popTo('ScanResults', { scan: saved }));
        },
      },
    );
  }

  return (
    <Screen
      title={savedId ? 'Edit scan' : 'New scan'}
      actions={
        savedId && (
          <IconButton
            icon="delete-outline"
            label="Delete scan"
            color="loss"
            onPress={() => setIsConfirmingDelete(true)}
          />
        )
      }
      footer={
        catalogQuery.data && (
          <Row gap="md">
            <Button grow variant="secondary" icon="play-arrow" label="Run" onPress={runDraft} />
            <Button grow label="Save scan" loading={saveScan.isPending} onPress={saveDraft} />
          </Row>
        )
      }
    >
      <QueryState query={catalogQuery} showsAge={false}>
        {({ fields }) => (
          <>
            <TextField
              label="Scan name"
              placeholder="Breakouts"
              maxLength={MAX_SCAN_NAME_LENGTH}
              value={form.name}
              error={form.nameError}
              onChangeText={form.changeName}
            />
            <SectionLabel>Look in</SectionLabel>
            <UniverseSelector universe={form.universe} onChange={form.setUniverse} />
            <SectionLabel>Match all of these</SectionLabel>
            {form.conditions.map((condition, index) => (
              <ConditionCard
                key={condition.key}
                number={index + 1}
                condition={condition}
                fields={fields}
                onChange={(change) => form.changeCondition(condition.key, change)}
                onRemove={
                  form.conditions.length > 1 ? () => form.removeCondition(condition.key) : undefined
                }
              />
            ))}
            {form.conditions.length < MAX_CONDITION_COUNT ? (
              <Button
                variant="secondary"
                size="small"
                icon="add"
                label="Add condition"
                onPress={form.addCondition}
              />
            ) : (
              <Note icon="info-outline" color="foregroundMuted">
                {`A scan takes up to ${MAX_CONDITION_COUNT} conditions. Remove one to add another.`}
              </Note>
            )}
          </>
        )}
      </QueryState>

      {blockedAction && (
        <ConfirmDialog
          visible
          destructive
          title="Discard your changes?"
          message="This scan has changes that are not saved."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          onConfirm={() => leaveEditor(blockedAction)}
          onCancel={() => setBlockedAction(undefined)}
        />
      )}
      {savedId && (
        <ConfirmDialog
          visible={isConfirmingDelete}
          destructive
          title={`Delete ${scan.name}?`}
          message="This removes the scan from all your devices."
          confirmLabel="Delete"
          loading={deleteScan.isPending}
          onCancel={() => setIsConfirmingDelete(false)}
          onConfirm={() =>
            deleteScan.mutate(savedId, {
              onError: showError,
              onSuccess: () => leaveEditor(StackActions.popToTop()),
            })
          }
        />
      )}
    </Screen>
  );
}

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLUMN } from '../../../components/column';
import { Notice } from '../../../components/Notice';
import { useSaveError } from '../../../state/logs';
import { SPACE } from '../../../theme';
import { useEditor } from './editorContext';

/** Pinned, so that it is seen wherever the user is typing. */
export function SaveFailure(): ReactElement | null {
  const error = useSaveError(useEditor().logId);
  if (!error) return null;
  return (
    <View style={[COLUMN, styles.pinned]}>
      <Notice tone="danger" title="Your latest changes are not saved" message={error} />
    </View>
  );
}

const styles = StyleSheet.create({ pinned: { paddingHorizontal: SPACE.page, paddingVertical: SPACE.sm } });

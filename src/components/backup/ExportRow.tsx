import { ActivityIndicator } from 'react-native';

import { useAction } from '../../hooks/useAction';
import { useStores } from '../../hooks/useStores';
import { usePalette } from '../../hooks/useTheme';
import type { SharedFile } from '../../services/fileSharing/FileSharing';
import type { CoreStores } from '../../stores/Stores';
import { Row, type RowProps } from '../common/Row';

interface ExportRowProps extends Pick<RowProps, 'icon' | 'label'> {
  createFile(stores: CoreStores): Promise<SharedFile>;
}

export function ExportRow({ createFile, ...rowProps }: ExportRowProps) {
  const stores = useStores();
  const palette = usePalette();
  const { runAction, isRunning } = useAction('backup.exportFailed');
  const shareExport = async () => stores.services.fileSharing.shareFile(await createFile(stores));
  return (
    <Row
      {...rowProps}
      trailing={isRunning ? <ActivityIndicator aria-hidden color={palette.accent} /> : undefined}
      onPress={() => runAction(shareExport)}
    />
  );
}

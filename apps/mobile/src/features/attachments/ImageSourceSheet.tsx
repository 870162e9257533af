import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { ListRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/Sheet';

export type ImageAction = 'library' | 'camera' | 'remove';

interface ImageSourceSheetProps {
  isOpen: boolean;
  title: string;
  canRemove: boolean;
  onSelect: (action: ImageAction) => void;
  onClose: () => void;
}

export function ImageSourceSheet({
  canRemove,
  onSelect,
  ...sheetProps
}: ImageSourceSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <ListRow title="Choose from library" icon={Images} onPress={() => onSelect('library')} />
      <ListRow title="Take a photo" icon={Camera} onPress={() => onSelect('camera')} />
      {canRemove && (
        <ListRow
          title="Remove photo"
          icon={Trash}
          tone="destructive"
          onPress={() => onSelect('remove')}
        />
      )}
    </Sheet>
  );
}

import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Touchable } from '@/components/forms/Touchable';
import { Row } from '@/components/layout/Stack';
import { radius } from '@/theme/dimensions';
import { createStyleHook } from '@/theme/ThemeContext';
import { PhotoImage, type PhotoReference } from './PhotoImage';
import { PhotoViewer } from './PhotoViewer';

interface PhotoStripProps {
  photos: PhotoReference[];
  edge?: number;
  renderOverlay?(index: number): ReactNode;
  /** Follows the last thumbnail. */
  children?: ReactNode;
}

/** Thumbnails that open the full-screen viewer. */
export function PhotoStrip({ photos, edge = 64, renderOverlay, children }: PhotoStripProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [openIndex, setOpenIndex] = useState<number>();
  if (photos.length === 0 && !children) return null;
  return (
    <Row isWrapping>
      {photos.map((photo, index) => (
        <View key={'url' in photo ? photo.url : photo.photoId}>
          <Touchable
            aria-label={t('photos.position', { position: index + 1, total: photos.length })}
            onPress={() => setOpenIndex(index)}
            style={[styles.thumbnail, { width: edge, height: edge }]}
          >
            <PhotoImage photo={photo} size="thumbnail" />
          </Touchable>
          {renderOverlay?.(index)}
        </View>
      ))}
      {children}
      {openIndex !== undefined && (
        <PhotoViewer photos={photos} initialIndex={openIndex} onClose={() => setOpenIndex(undefined)} />
      )}
    </Row>
  );
}

const useStyles = createStyleHook((colors) => ({
  thumbnail: { overflow: 'hidden', borderRadius: radius.thumbnail, backgroundColor: colors.surfaceMuted },
}));

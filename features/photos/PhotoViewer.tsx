import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, useWindowDimensions, View } from 'react-native';
import ArrowLeftSLine from 'react-native-remix-icon/src/icons/ArrowLeftSLine';
import ArrowRightSLine from 'react-native-remix-icon/src/icons/ArrowRightSLine';
import CloseLine from 'react-native-remix-icon/src/icons/CloseLine';
import ZoomInLine from 'react-native-remix-icon/src/icons/ZoomInLine';
import ZoomOutLine from 'react-native-remix-icon/src/icons/ZoomOutLine';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '@/components/display/Text';
import { IconButton } from '@/components/forms/IconButton';
import { Row } from '@/components/layout/Stack';
import { MAX_HEADER_FONT_SCALE } from '@/theme/dimensions';
import { createStyleHook } from '@/theme/ThemeContext';
import { PhotoImage, type PhotoReference } from './PhotoImage';

const ZOOM_FACTOR = 2.5;

interface PhotoViewerProps {
  photos: PhotoReference[];
  initialIndex: number;
  onClose(): void;
}

export function PhotoViewer({ photos, initialIndex, onClose }: PhotoViewerProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const [index, setIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);
  const photo = photos[index];
  const position = t('photos.position', { position: index + 1, total: photos.length });
  const image = photo && <PhotoImage key={index} photo={photo} size="full" />;
  const moveBy = (offset: number): void => setIndex((index + offset + photos.length) % photos.length);

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={position}
      onRequestClose={onClose}
    >
      <View style={[styles.viewer, { paddingTop: top, paddingBottom: bottom }]}>
        <Row>
          <IconButton icon={CloseLine} label={t('common.close')} color="onHeader" onPress={onClose} />
          <Text variant="titleMedium" color="onHeader" isFlexible maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
            {position}
          </Text>
          <IconButton
            icon={isZoomed ? ZoomOutLine : ZoomInLine}
            label={t(isZoomed ? 'photos.zoomOut' : 'photos.zoomIn')}
            color="onHeader"
            onPress={() => setIsZoomed(!isZoomed)}
          />
        </Row>
        {isZoomed ? (
          <ScrollView>
            <ScrollView horizontal contentOffset={{ x: (width * (ZOOM_FACTOR - 1)) / 2, y: 0 }}>
              <View style={{ width: width * ZOOM_FACTOR, height: Math.max(height, width * ZOOM_FACTOR) }}>{image}</View>
            </ScrollView>
          </ScrollView>
        ) : (
          image
        )}
        {photos.length > 1 && (
          <Row justify="space-around">
            <IconButton
              icon={ArrowLeftSLine}
              label={t('photos.previous')}
              color="onHeader"
              onPress={() => moveBy(-1)}
            />
            <IconButton icon={ArrowRightSLine} label={t('photos.next')} color="onHeader" onPress={() => moveBy(1)} />
          </Row>
        )}
      </View>
    </Modal>
  );
}

const useStyles = createStyleHook((colors) => ({ viewer: { flex: 1, backgroundColor: colors.photoBackdrop } }));

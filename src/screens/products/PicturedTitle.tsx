import { Image } from 'expo-image';
import { useState } from 'react';
import { View } from 'react-native';
import Glyph, { type GlyphName } from '../../components/Glyph';
import ThemedText from '../../components/ThemedText';
import { defineStyles, gaps, radii } from '../../theme';

const THUMBNAIL_SIZE = 48;

type PicturedTitleProps = {
  title: string;
  detail?: string;
  imageUrl?: string | null;
  /** Shown without `imageUrl`, and when the image fails to load. */
  placeholderIcon: GlyphName;
};

export default function PicturedTitle({
  title,
  detail,
  imageUrl,
  placeholderIcon,
}: PicturedTitleProps) {
  const styles = useStyles();
  const [failedUrl, setFailedUrl] = useState<string>();
  return (
    <View style={styles.row}>
      <View aria-hidden style={styles.thumbnail}>
        {imageUrl && imageUrl !== failedUrl ? (
          <Image
            accessibilityLabel=""
            source={imageUrl}
            recyclingKey={imageUrl}
            contentFit="contain"
            cachePolicy="memory-disk"
            onError={() => setFailedUrl(imageUrl)}
            style={styles.image}
          />
        ) : (
          <Glyph name={placeholderIcon} size={24} color="textMuted" />
        )}
      </View>
      <View style={styles.texts}>
        <ThemedText variant="strong" numberOfLines={2} testID="product-title">
          {title}
        </ThemedText>
        {detail ? (
          <ThemedText variant="caption" color="textMuted">
            {detail}
          </ThemedText>
        ) : null}
      </View>
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  row: { flexDirection: 'row', flexGrow: 1, flexShrink: 1, alignItems: 'center', gap: gaps.large },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.neutralFill,
  },
  // Amazon's main images have a white background, which the frame continues in both themes.
  image: { width: '100%', height: '100%', backgroundColor: palette.onFill },
  texts: { flex: 1, gap: 2 },
}));

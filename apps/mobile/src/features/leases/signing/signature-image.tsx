import { SIGNATURE_SIZE, type Signature } from '@rental/domain/leases';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { Text } from '../../../ui/text';
import { createStylesHook, useColors } from '../../../ui/theme';
import { radii, spacing } from '../../../ui/tokens';

const { width, height } = SIGNATURE_SIZE;
const MAX_LARGE_NAME_LENGTH = 30;

/** Shows the drawing, or the name in italics if the signature was typed. */
export function SignatureImage({ signature: { name, path } }: { signature: Signature }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  return (
    <View accessible role="img" aria-label={t('leases.signing.signatureOf', { name })} style={styles.frame}>
      {path === null ? (
        <Text
          variant={name.length > MAX_LARGE_NAME_LENGTH ? 'body' : 'title'}
          align="center"
          numberOfLines={3}
          adjustsFontSizeToFit
          style={styles.typedName}
        >
          {name}
        </Text>
      ) : (
        <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
          <Path
            d={path}
            fill="none"
            stroke={colors.text}
            strokeWidth={4}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    aspectRatio: width / height,
    justifyContent: 'center',
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  typedName: { margin: spacing.md, fontStyle: 'italic', fontWeight: '400' },
}));

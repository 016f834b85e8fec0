import { MAX_SIGNATURE_PATH_LENGTH, SIGNATURE_SIZE } from '@rental/domain/leases';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type GestureResponderEvent } from 'react-native';
import { SignatureImage } from './signature-image';

interface SignaturePadProps {
  path: string;
  onStrokeStart(): void;
  /** Receives `path` with the new stroke added. */
  onStrokeEnd(path: string): void;
}

/** Converts a touch to the coordinates of a signature path. A touch outside the pad stays on its edge. */
function formatPoint({ nativeEvent }: GestureResponderEvent, padWidth: number): string {
  const scale = SIGNATURE_SIZE.width / padWidth;
  const convertCoordinate = (value: number, limit: number): number =>
    Math.round(Math.min(Math.max(value * scale, 0), limit));
  const x = convertCoordinate(nativeEvent.locationX, SIGNATURE_SIZE.width);
  const y = convertCoordinate(nativeEvent.locationY, SIGNATURE_SIZE.height);
  return `${x} ${y}`;
}

export function SignaturePad({ path, onStrokeStart, onStrokeEnd }: SignaturePadProps): ReactNode {
  const { t } = useTranslation();
  const [padWidth, setPadWidth] = useState(SIGNATURE_SIZE.width);
  // Touches can arrive faster than renders, so the ref is the source and the state only draws it.
  const strokeRef = useRef('');
  const [stroke, setStroke] = useState('');

  function updateStroke(nextStroke: string): void {
    if (path.length + nextStroke.length <= MAX_SIGNATURE_PATH_LENGTH) {
      strokeRef.current = nextStroke;
      setStroke(nextStroke);
    }
  }

  function startStroke(event: GestureResponderEvent): boolean {
    const point = formatPoint(event, padWidth);
    updateStroke(`M${point}L${point}`);
    onStrokeStart();
    // On Android, true keeps a native scroll view from taking over the touch.
    return true;
  }

  function endStroke(): void {
    onStrokeEnd(path + strokeRef.current);
    updateStroke('');
  }

  return (
    <View
      accessible
      aria-label={t('leases.signing.pad')}
      // Touch locations are relative to the touched view, so no child may receive them.
      pointerEvents="box-only"
      onLayout={(event) => setPadWidth(event.nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={startStroke}
      onResponderMove={(event) => updateStroke(`${strokeRef.current}L${formatPoint(event, padWidth)}`)}
      onResponderRelease={endStroke}
      onResponderTerminate={endStroke}
    >
      <SignatureImage signature={{ name: '', path: path + stroke }} />
    </View>
  );
}

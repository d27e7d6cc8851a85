import { type ReactElement, type ReactNode, useState } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { type Size } from '@/core/runs/analysis/routeGeometry';

interface MeasuredImageProps {
  /** What VoiceOver reads in place of the drawing. */
  summary: string;
  style: StyleProp<ViewStyle>;
  renderContent(size: Size): ReactNode;
}

/** The frame of a drawing that needs its size in points. */
export function MeasuredImage({ summary, style, renderContent }: MeasuredImageProps): ReactElement {
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      style={style}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      {size.width > 0 && renderContent(size)}
    </View>
  );
}

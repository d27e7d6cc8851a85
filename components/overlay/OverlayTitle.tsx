import noop from 'lodash/noop';
import { createContext, type ReactElement, use, useEffect, useRef } from 'react';
import { type HostInstance, type Text } from 'react-native';
import { AppText } from '@/components/AppText';
import { motion } from '@/theme/motion';

/** Provides the function that moves VoiceOver's focus. */
export const MoveFocusContext = createContext<(element: HostInstance) => void>(noop);

interface OverlayTitleProps {
  title: string;
  variant?: 'heading' | 'title';
}

/** Takes VoiceOver's focus once its sheet or dialog has moved into view. */
export function OverlayTitle({ title, variant = 'heading' }: OverlayTitleProps): ReactElement {
  const moveFocus = use(MoveFocusContext);
  const textRef = useRef<Text>(null);

  useEffect(() => {
    const timer = setTimeout(
      () => textRef.current && moveFocus(textRef.current),
      motion.transitionMs,
    );
    return () => clearTimeout(timer);
  }, [moveFocus]);

  return (
    <AppText ref={textRef} variant={variant} role="heading" isCentered>
      {title}
    </AppText>
  );
}

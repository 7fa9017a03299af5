import { useEffect, useRef, type ComponentRef } from "react";
import { Keyboard, TextInput, type ScrollView, type ScrollViewProps } from "react-native";

/** Room below the field for its hint or error. */
const MESSAGE_HEIGHT = 48;

/**
 * Returns the props of a ScrollView that scrolls to its focused field once the keyboard is open.
 * KeyboardAvoidingView only shrinks the view, which can leave the field outside it on iOS.
 */
export function useFocusedInputScroll() {
  const ref = useRef<ComponentRef<typeof ScrollView>>(null);
  const viewport = useRef({ offset: 0, height: 0 });

  useEffect(() => {
    const subscription = Keyboard.addListener("keyboardDidShow", () => {
      const content = ref.current?.getInnerViewRef();
      if (!content) return;
      // The measurement fails for a field outside the content, such as one in a footer.
      TextInput.State.currentlyFocusedInput()?.measureLayout(content, (_x, y, _width, height) => {
        const offset = y + height + MESSAGE_HEIGHT - viewport.current.height;
        if (offset > viewport.current.offset) ref.current?.scrollTo({ y: offset });
      });
    });
    return () => subscription.remove();
  }, []);

  const handlers: ScrollViewProps = {
    onLayout: ({ nativeEvent }) => void (viewport.current.height = nativeEvent.layout.height),
    onScroll: ({ nativeEvent }) => void (viewport.current.offset = nativeEvent.contentOffset.y),
  };
  return { ref, scrollEventThrottle: 16, ...handlers };
}

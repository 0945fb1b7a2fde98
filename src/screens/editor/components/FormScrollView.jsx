import { useState } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import { Divider } from '../../../components/Divider';
import { useScrollOverflow } from '../../../hooks/useScrollOverflow';

/** Shows a divider at each edge that clips content. `fieldScrolling` is from `useFieldScrolling`. */
export function FormScrollView({ fieldScrolling, children }) {
  const [isScrolled, setIsScrolled] = useState(false);
  const { isOverflowing, overflowProps } = useScrollOverflow();

  function handleLayout(event) {
    overflowProps.onLayout(event);
    fieldScrolling.scrollToFocusedField();
  }

  return (
    <>
      <Divider className={isScrolled ? '' : 'opacity-0'} />
      <ScrollView
        ref={fieldScrolling.scrollViewRef}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={100}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
        onScrollBeginDrag={() => Keyboard.dismiss()}
        onContentSizeChange={overflowProps.onContentSizeChange}
        onLayout={handleLayout}
      >
        <View ref={fieldScrolling.contentRef} collapsable={false} className="gap-3 px-5 py-1">
          {children}
        </View>
      </ScrollView>
      <Divider className={isOverflowing ? '' : 'opacity-0'} />
    </>
  );
}

import { PortalProvider } from '@gorhom/portal';
import { useEffect, useId, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

/** The ids of the open sheets, the topmost last. */
const useSheetStack = create<{ ids: string[] }>(() => ({ ids: [] }));

/** Draws sheets above its children, and meanwhile hides those from screen readers. */
export function SheetHost({ children }: PropsWithChildren) {
  const isCovered = useSheetStack(({ ids }) => ids.length > 0);
  return (
    <PortalProvider>
      <View aria-hidden={isCovered} collapsable={false} style={styles.content}>
        {children}
      </View>
    </PortalProvider>
  );
}

/** Keeps the calling sheet on the stack while `isOpen`. */
export function useIsTopmostSheet(isOpen: boolean): boolean {
  const sheetId = useId();
  useEffect(() => {
    if (isOpen) {
      useSheetStack.setState(({ ids }) => ({ ids: [...ids, sheetId] }));
      return () => useSheetStack.setState(({ ids }) => ({ ids: ids.filter(id => id !== sheetId) }));
    }
  }, [isOpen, sheetId]);
  return useSheetStack(({ ids }) => ids.at(-1) === sheetId);
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});

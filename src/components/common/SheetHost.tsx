import { PortalProvider } from '@gorhom/portal';
import {
  createContext,
  useContext,
  useEffect,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';

const SetOpenCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Draws sheets above its children, and meanwhile hides those from screen readers. */
export function SheetHost({ children }: PropsWithChildren) {
  const [openCount, setOpenCount] = useState(0);
  return (
    <SetOpenCountContext value={setOpenCount}>
      <PortalProvider>
        <View aria-hidden={openCount > 0} collapsable={false} style={styles.content}>
          {children}
        </View>
      </PortalProvider>
    </SetOpenCountContext>
  );
}

export function useSheetRegistration(isOpen: boolean) {
  const setOpenCount = useContext(SetOpenCountContext);
  useEffect(() => {
    if (isOpen) {
      setOpenCount?.(count => count + 1);
      return () => setOpenCount?.(count => count - 1);
    }
  }, [isOpen, setOpenCount]);
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});

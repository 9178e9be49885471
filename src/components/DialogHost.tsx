import {
  createContext,
  useEffect,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { useRequiredContext } from '../contexts/useRequiredContext';

const SetDialogCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/**
 * Draws the dialogs of its children above them, and hides the children from screen readers
 * meanwhile. Paper's modal hides only its siblings, on iOS only, and in a portal it has none.
 */
export function DialogHost({ children }: PropsWithChildren): ReactNode {
  const [dialogCount, setDialogCount] = useState(0);

  return (
    <SetDialogCountContext value={setDialogCount}>
      <Portal.Host>
        {/* A flattened view would move its native children each time `aria-hidden` changes. */}
        <View aria-hidden={dialogCount > 0} collapsable={false} style={styles.content}>
          {children}
        </View>
      </Portal.Host>
    </SetDialogCountContext>
  );
}

/** Counts the calling dialog as open while it is mounted. */
export function useRegisterDialog(): void {
  const setDialogCount = useRequiredContext(SetDialogCountContext, 'DialogHost');

  useEffect(() => {
    setDialogCount((dialogCount) => dialogCount + 1);

    return () => setDialogCount((dialogCount) => dialogCount - 1);
  }, [setDialogCount]);
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});

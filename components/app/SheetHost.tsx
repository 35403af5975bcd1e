import {
  createContext,
  useContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { View } from 'react-native';
import { Portal } from 'react-native-paper';

import { commonStyles } from '@/src/styles/commonStyles';

const ModalCountContext = createContext<((update: (modalCount: number) => number) => void) | null>(null);

/** Android has no modal views, so content under a sheet or dialog must be hidden from its screen reader. */
export function CoveredContent({
  isCovered,
  children,
}: PropsWithChildren<{ isCovered: boolean }>): ReactElement {
  return (
    <View
      collapsable={false}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      style={commonStyles.fill}
    >
      {children}
    </View>
  );
}

/** Sheets render here, above the screens and their tab bar. */
export function SheetHost({ children }: PropsWithChildren): ReactElement {
  const [modalCount, setModalCount] = useState(0);
  return (
    <ModalCountContext value={setModalCount}>
      <Portal.Host>
        <CoveredContent isCovered={modalCount > 0}>{children}</CoveredContent>
      </Portal.Host>
    </ModalCountContext>
  );
}

export function useCoverScreens(isCovering: boolean): void {
  const setModalCount = useContext(ModalCountContext);
  useEffect(() => {
    if (!isCovering) return;
    setModalCount?.((modalCount) => modalCount + 1);
    return () => setModalCount?.((modalCount) => modalCount - 1);
  }, [isCovering, setModalCount]);
}

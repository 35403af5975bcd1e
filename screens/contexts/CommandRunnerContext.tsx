import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { createContext, useMemo, useRef, type PropsWithChildren, type ReactElement } from 'react';

import { describeFailure, LockedActionError } from '@/services/commandErrors';
import type { StackParameters } from '@/src/types/navigation';

import { useFeedback } from './FeedbackContext';
import { useRequiredContext } from './useRequiredContext';

type Command = () => unknown;

type CommandRunner = {
  /** Runs `command` at once. A failure shows its message, and a locked action opens the Paywall. */
  runCommand: (command: Command) => void;
  /** Returns and forgets the command that opened the Paywall. */
  takeLockedCommand: () => Command | null;
};

const CommandRunnerContext = createContext<CommandRunner | null>(null);

export function CommandRunnerProvider({ children }: PropsWithChildren): ReactElement {
  const navigation = useNavigation<NavigationProp<StackParameters>>();
  const { showMessage } = useFeedback();
  const lockedCommand = useRef<Command | null>(null);

  const runner = useMemo(
    (): CommandRunner => ({
      async runCommand(command) {
        try {
          await command();
        } catch (error) {
          if (!(error instanceof LockedActionError)) return showMessage(describeFailure(error));
          lockedCommand.current = command;
          navigation.navigate('Paywall', { action: error.action });
        }
      },
      takeLockedCommand() {
        const command = lockedCommand.current;
        lockedCommand.current = null;
        return command;
      },
    }),
    [navigation, showMessage],
  );
  return <CommandRunnerContext value={runner}>{children}</CommandRunnerContext>;
}

export function useCommandRunner(): CommandRunner {
  return useRequiredContext(CommandRunnerContext, 'CommandRunnerContext');
}

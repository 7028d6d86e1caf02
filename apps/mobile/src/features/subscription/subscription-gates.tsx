import type { CreationBlock } from '@trade-service/domain';
import { useState, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { isCreationRoute } from './creation-routes.ts';
import { SubscribePromptScreen, SubscribePromptSheet } from './subscribe-prompt.tsx';
import { useCreationBlock } from './subscription-context.ts';

interface ScreenLayoutProps {
  route: { name: string; params?: object };
  children: ReactElement;
}

/** The navigator's `screenLayout`, so that every way into a creation screen gets the prompt, deep links included. */
export function renderGatedScreen({ route, children }: ScreenLayoutProps): ReactElement {
  if (!isCreationRoute(route)) return children;
  return <Gate renderPrompt={(block) => <SubscribePromptScreen block={block} />}>{children}</Gate>;
}

/** Wraps a sheet or a modal that creates or sends. */
export function SheetGate({ onClose, children }: PropsWithChildren<{ onClose: () => void }>): ReactElement {
  return <Gate renderPrompt={(block) => <SubscribePromptSheet block={block} onClose={onClose} />}>{children}</Gate>;
}

function Gate({
  renderPrompt,
  children,
}: PropsWithChildren<{ renderPrompt: (block: CreationBlock) => ReactElement }>): ReactNode {
  const block = useCreationBlock();
  // Once shown, the content stays, so that a lapse in the middle of typing discards nothing.
  const [hasOpened, setHasOpened] = useState(block === null);
  if (block === null && !hasOpened) setHasOpened(true);
  return block === null || hasOpened ? children : renderPrompt(block);
}

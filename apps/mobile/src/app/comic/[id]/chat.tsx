import type { ReactNode } from 'react';

import { DoneComicLoader } from '@/components/comic/done-comic-loader';
import { ChatScreen } from '@/components/chat/chat-screen';

export default function ChatRoute(): ReactNode {
  return <DoneComicLoader screen={ChatScreen} />;
}

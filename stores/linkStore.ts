import { createStore } from 'zustand/vanilla';
import { type AppLink, parseLink } from '@/domain/links';
import type { Services } from './context';

export interface LinkState {
  /** The latest link or tapped alert. It waits here until a user is signed in. */
  pendingLink: AppLink | null;
  clearLink(): void;
}

export function createLinkStore({ device, pushGateway }: Services) {
  const store = createStore<LinkState>((set) => ({
    pendingLink: null,
    clearLink: () => set({ pendingLink: null }),
  }));
  device.onLink((url) => {
    const pendingLink = parseLink(url);
    if (pendingLink) store.setState({ pendingLink });
  });
  pushGateway.onOpen((spaceId) =>
    store.setState({ pendingLink: { kind: 'space', spaceId } }),
  );
  return store;
}

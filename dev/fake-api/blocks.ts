import { requireItem, type FakeContext, type FakeResource } from './context';
import { toPublicUser } from './factories';

export function createFakeBlocks(context: FakeContext): FakeResource<'blocks'> {
  function removeBlock(userId: string) {
    const user = context.requireUser();
    user.blockedUserIds = user.blockedUserIds.filter((id) => id !== userId);
  }

  return {
    listBlocks: () => ({
      items: context
        .requireUser()
        .blockedUserIds.map((id) => toPublicUser(requireItem(context.database.users, id))),
    }),
    addBlock(userId) {
      removeBlock(userId);
      context.requireUser().blockedUserIds.unshift(userId);
    },
    removeBlock,
  };
}

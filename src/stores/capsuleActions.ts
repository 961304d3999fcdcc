import { findDraftErrors, type CapsuleDraft, getCapsuleState } from '../domain/capsules';
import { getLimits } from '../domain/limits';
import type { Stores } from './Stores';

export function createCapsuleActions({ services, records, clock, device, entitlement }: Stores) {
  const { save } = records.getState();

  return {
    /** Resolves to the capsule's id. Rejects without the entitlement or for an invalid `draft`. */
    async sealCapsule(eventId: string, draft: CapsuleDraft): Promise<string> {
      const id = services.cryptography.createId();
      await save(({ active }) => {
        const event = active.event.get(eventId);
        if (!event) throw new Error(`Event ${eventId} does not exist`);
        if (!getLimits(entitlement.getState().isPremium).canCreateCapsules) {
          throw new Error(`A capsule for event ${eventId} needs the premium entitlement`);
        }
        const errors = findDraftErrors(draft, event, clock.getNowMs(), device.getState().timeZone);
        if (errors) throw new Error(`Invalid capsule draft: ${JSON.stringify(errors)}`);

        const content = { ...draft, message: draft.message.trim(), eventId, openedAt: null };
        return [{ type: 'capsule', id, content }];
      });
      return id;
    },

    /** Does nothing before the unlock time. Needs no entitlement. */
    openCapsule: (id: string): Promise<void> =>
      save(({ active }) => {
        const capsule = active.capsule.get(id);
        const nowMs = clock.getNowMs();
        if (!capsule || getCapsuleState(capsule, nowMs) !== 'openable') return [];
        return [{ type: 'capsule', id, content: { openedAt: new Date(nowMs).toISOString() } }];
      }),

    deleteCapsule: (id: string): Promise<void> =>
      save([{ type: 'capsule', id, content: {}, isDeleted: true }]),
  };
}

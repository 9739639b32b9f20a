import { useState } from 'react';
import { codeOf, failAs } from '@/lib/failure';
import type { GeneratedShape } from '@/lib/generator/waypoints';
import type { LatLon } from '@/lib/geo/sphere';
import type { RouteDraft } from '@/lib/track/build';
import { t } from '@/locales/i18n';
import { app } from '@/startup/app';
import { attempt, during } from '@/stores/overlays';
import { describeFailure, describeNoRoute, type Message } from '@/utils/failureText';
import { showKept } from './importActions';
import { useFormat } from './useSettings';

interface Generator {
  start: LatLon | null;
  setStart: (start: LatLon) => void;
  locate: () => Promise<void>;
  generate: (targetM: number, shape: GeneratedShape) => Promise<void>;
  candidates: RouteDraft[];
  problem: Message | null;
  save: (draft: RouteDraft) => Promise<void>;
}

const NONE: RouteDraft[] = [];

async function whereAmI(): Promise<LatLon> {
  await app.locator.requestAccess();
  const { lat, lon } = await app.locator.current();
  return { lat, lon };
}

export function useGenerator(): Generator {
  const format = useFormat();
  const [start, setStart] = useState<LatLon | null>(null);
  const [found, setFound] = useState<{ candidates: RouteDraft[]; shape: GeneratedShape } | null>(null);
  const [problem, setProblem] = useState<Message | null>(null);

  function moveStart(place: LatLon): void {
    setStart(place);
    setFound(null);
    setProblem(null);
  }

  return {
    start,
    setStart: moveStart,
    candidates: found?.candidates ?? NONE,
    problem,
    locate: () =>
      failAs('locationFailed', whereAmI).then(moveStart, (error: unknown) => setProblem(describeFailure(error))),
    async generate(targetM, shape) {
      if (!start) return;
      moveStart(start);
      try {
        const candidates = await during(t('generator.working'), (watch) =>
          app.generator.generate({ start, targetM, shape }, watch),
        );
        setFound({ candidates, shape });
      } catch (error) {
        if (codeOf(error) !== 'cancelled') setProblem(describeNoRoute(error));
      }
    },
    save: (draft) =>
      attempt(async () => {
        const name = t(`generator.name.${found?.shape ?? 'loop'}`, { distance: format.distance(draft.distanceM) });
        showKept({
          outcome: 'saved',
          route: await app.library.add({ draft, source: 'generated', sourceRef: null }, name),
        });
      }),
  };
}

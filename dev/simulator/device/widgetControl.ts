import { Router } from 'express';
import { z } from 'zod';
import { defineScenarioState, type Simulator } from '../simulator';

const timelineSchema = z.object({
  entries: z.array(z.object({ startMs: z.number(), lines: z.array(z.string()) })),
});

const getTimeline = defineScenarioState<z.infer<typeof timelineSchema>>(() => ({ entries: [] }));

/** Simulates the Home Screen: holds the published timeline and shows the entry that is due. */
export function createWidgetControl(simulator: Simulator): Router {
  return Router()
    .post('/widgets', (request, response) => {
      getTimeline(simulator).entries = timelineSchema.parse(request.body).entries;
      response.json({});
    })
    .get('/widgets', (_request, response) => {
      const { entries } = getTimeline(simulator);
      const dueEntry = entries.findLast(({ startMs }) => startMs <= simulator.getNowMs());
      response.json({ lines: (dueEntry ?? entries[0])?.lines ?? [] });
    });
}

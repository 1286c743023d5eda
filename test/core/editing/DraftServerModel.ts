import type { DraftContent } from '@glimmerlane/core/editing/draftContent';
import { parseDraftContent } from '@glimmerlane/core/editing/draftValidation';
import type { DraftInput } from '@glimmerlane/core/model/draft';
import { applyDraftInput, applyPlannedRoute, toTrailDraft } from '@glimmerlane/core/rules/drafting';
import type { DraftDocument } from '@glimmerlane/core/rules/drafting';
import { toLngLat } from '@glimmerlane/core/geo/projection';
import { SAMPLE_TRAIL_ID, sampleProjection } from '../../support/samplePack';
import { createStreet, planSampleRoute } from '../../support/sampleStreets';

const MAP = { ways: [createStreet('Holly Lane', [0, 0], [400, 0])] };

/** One draft under the server's own rules, with no I/O. */
export class DraftServerModel {
  revision = 1;
  document: DraftDocument;

  constructor(content: DraftContent) {
    this.document = applyDraftInput(null, parseDraftContent(content, []).data);
  }

  getDraft() {
    return toTrailDraft({ id: SAMPLE_TRAIL_ID, revision: this.revision }, this.document);
  }

  saveDraft(input: DraftInput) {
    return this.commitDocument(applyDraftInput(this, input));
  }

  generateRoute() {
    const { stops } = this.document;
    const pinPositions = stops.map(stop => toLngLat(stop.location));
    const plan = planSampleRoute(MAP, pinPositions.map(sampleProjection.project));
    plan.stops = plan.stops.map((stop, index) => ({
      ...stop,
      stopId: stops[index].id,
      pinPosition: pinPositions[index],
    }));
    return this.commitDocument(applyPlannedRoute(this.document, plan));
  }

  private commitDocument(document: DraftDocument) {
    this.document = document;
    this.revision += 1;
    return this.getDraft();
  }
}

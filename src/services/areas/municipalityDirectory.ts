import { officeOf, type Province } from '../../lib/provinces';
import { sortByName } from '../../lib/text';
import type { CadastreClient, Municipality } from '../../ports/cadastre';
import type { AreaLibrary } from './areaLibrary';

/** What the cadastre's feeds offer for download. */
export const createMunicipalityDirectory = (cadastre: CadastreClient, areas: AreaLibrary) => ({
  async listFor(province: Province, signal: AbortSignal): Promise<Municipality[]> {
    const feeds = await Promise.all(
      province.offices.map(office => cadastre.municipalitiesOf(office, signal)),
    );
    return sortByName(feeds.flat());
  },

  /** Marks the areas whose source has a newer edition. They go on answering. */
  async markStale(signal: AbortSignal): Promise<void> {
    const ready = areas.answering().filter(area => area.status === 'ready');
    for (const office of new Set(ready.map(area => officeOf(area.municipalityCode)))) {
      // A feed that cannot be read says nothing about its areas.
      const listed = await cadastre.municipalitiesOf(office, signal).catch(() => []);
      for (const { id, copy, municipalityCode, sourceUpdated } of ready) {
        if (
          listed.some(({ code, updated }) => code === municipalityCode && updated > sourceUpdated)
        ) {
          await areas.update(id, area => (area.copy === copy ? { status: 'stale' } : {}));
        }
      }
    }
  },
});

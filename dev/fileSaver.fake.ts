import type {
  FileSaver,
  LocalFile,
  SaveOutcome,
} from '../src/services/fileSaver/types';

export class FakeFileSaver implements FileSaver {
  readonly savedFiles: LocalFile[] = [];
  canSaveMultipleFiles = true;
  outcome: SaveOutcome | 'failed' = 'saved';

  async saveFiles(files: LocalFile[]) {
    if (files.length > 1 && !this.canSaveMultipleFiles) {
      throw new Error(`files must have length 1, got ${files.length}`);
    }
    if (this.outcome === 'failed') {
      throw new Error('Simulated write failure');
    }
    if (this.outcome === 'saved') {
      this.savedFiles.push(...files);
    }
    return this.outcome;
  }
}

export function createFakeFileSaver(): FakeFileSaver {
  return new FakeFileSaver();
}

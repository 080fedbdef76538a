import { useState } from 'react';
import { useApi } from '../../context/ApiProvider';
import { useDownloadsModel } from '../../context/DownloadsProvider';
import { printPdf, savePdf } from '../../lib/adapters/pdfOutput';
import { fileRequest, pdfPath } from '../../lib/api/catalogue';
import type { ApiClient, ApiFailure, ApiResult } from '../../lib/api/client';
import type { Downloads } from '../../lib/downloads/downloads';
import { pdfFileName } from '../../lib/print/fileName';
import type { ScoreSummary } from '../../lib/score/schema';
import { useFailure } from '../useFailure';

const OUTPUTS = { save: savePdf, print: printPdf };
export type PdfAction = keyof typeof OUTPUTS;

async function wholePdf(api: ApiClient, downloads: Downloads, id: string): Promise<ApiResult<Uint8Array>> {
  const download = downloads.getState().saved.get(id);
  const data = download?.hasPdf && (await downloads.folders.readPdf(download).catch(() => undefined));
  return data ? { data } : api.request(fileRequest(pdfPath(id)));
}

/** Cuts pages out of a score's PDF, and saves or prints them. */
export function usePdf({ id, title }: ScoreSummary) {
  const api = useApi();
  const downloads = useDownloadsModel();
  const [busy, setBusy] = useState<PdfAction>();
  const [error, setError] = useState<ApiFailure | 'device'>();
  const failure = useFailure(error === 'device' ? undefined : error);

  async function send(action: PdfAction, pages: number[]): Promise<ApiFailure | undefined> {
    // The PDF library is large, so the browser fetches it only now.
    const [whole, { cutPages }] = await Promise.all([wholePdf(api, downloads, id), import('../../lib/print/cutPages')]);
    if ('error' in whole) return whole.error;
    await OUTPUTS[action](await cutPages(whole.data, pages), pdfFileName(title));
    return undefined;
  }

  async function run(action: PdfAction, pages: number[]) {
    setBusy(action);
    setError(undefined);
    setError(await send(action, pages).catch(() => 'device' as const));
    setBusy(undefined);
  }

  return { run, busy, failure: error === 'device' ? error : failure };
}

import type { ReportDecision, ReportPage, ReportRequest } from './api.gen';
import { apiClient } from './client';
import type { PageRequest } from './pagination';

export async function fetchReports(params: PageRequest, signal?: AbortSignal): Promise<ReportPage> {
  const { data } = await apiClient.get<ReportPage>('/reports', { params, signal });
  return data;
}

export async function createReport(request: ReportRequest): Promise<void> {
  await apiClient.post('/reports', request);
}

export async function decideReport({ id, decision }: ReportDecision & { id: string }) {
  await apiClient.post(`/reports/${id}/decision`, { decision });
}

import type { Report } from '@/api/types';
import { useReportMutation } from '@/hooks/queries/reports';
import { showErrorToast, showToast } from '@/hooks/toast';

type ReportAction<Request> = {
  sendRequest(request: Request): void;
  isPending: boolean;
  /** The last request, which a control can show while it is pending. */
  request: Request | undefined;
};

/** A write without a form. A toast shows its outcome, also when the write unmounts its control. */
export function useReportAction<Request = void>(
  reportId: string,
  sendWrite: (reportId: string, request: Request) => Promise<Report>,
  successMessage: string,
): ReportAction<Request> {
  const { mutateAsync, isPending, variables } = useReportMutation(reportId, sendWrite);
  return {
    sendRequest: (request) =>
      void mutateAsync(request).then(() => showToast(successMessage), showErrorToast),
    isPending,
    request: variables,
  };
}

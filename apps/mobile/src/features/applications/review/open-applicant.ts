import { router } from 'expo-router';
import type { ApplicantListOptions } from './applicant-query';

/** Opens the review screen, which steps through the list that `options` describes. */
export function openApplicant(applicationId: string, options: ApplicantListOptions): void {
  router.navigate({ pathname: `/applications/${applicationId}`, params: options });
}

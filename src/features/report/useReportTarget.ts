import { skipToken } from '@reduxjs/toolkit/query';

import {
  type ReportSubmission,
  useReportSharedSongMutation,
  useReportSongMutation,
} from '../../api/generated';
import { selectSongsById } from '../../api/songsApi';
import type { RootStackParamList } from '../../navigation/types';
import { useAppSelector } from '../../store/hooks';
import { useGetSharedSongQuery } from '../sharing/sharingApi';

/** Gives a library song and a shared song one interface. */
export function useReportTarget(target: RootStackParamList['Report']) {
  const isShared = 'shareToken' in target;
  const songsById = useAppSelector(selectSongsById);
  const sharedSong = useGetSharedSongQuery(
    isShared ? { token: target.shareToken } : skipToken,
  ).data;
  const [reportSong, songSubmission] = useReportSongMutation();
  const [reportSharedSong, sharedSongSubmission] =
    useReportSharedSongMutation();

  if (isShared) {
    return {
      title: sharedSong?.title,
      submission: sharedSongSubmission,
      sendReport: (reportSubmission: ReportSubmission) =>
        reportSharedSong({ token: target.shareToken, reportSubmission }),
    };
  }
  return {
    title: songsById.get(target.songId)?.title,
    submission: songSubmission,
    sendReport: (reportSubmission: ReportSubmission) =>
      reportSong({ songId: target.songId, reportSubmission }),
  };
}

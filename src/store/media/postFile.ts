import type { FetchBaseQueryError } from '@reduxjs/toolkit/query';

import { tokenRefused } from '../../api/baseApi';
import { getErrorCode } from '../../api/errors';
import type { LocalFile } from '../../services/media';
import type { UploadRequest, UploadResponse } from '../../services/upload';
import { selectToken } from '../session/selectors';
import type { AppThunk } from '../types';

export type UploadControls = Pick<UploadRequest, 'onProgress' | 'signal'>;

/** The generated client's result shape, so that the same error helpers apply. */
export type UploadResult<Data> = { data: Data } | { error: FetchBaseQueryError };

type FormFields = Record<string, string | number | null | undefined>;

function encodeFields(fields: FormFields): Record<string, string> {
  return Object.fromEntries(
    Object.entries(fields)
      .filter(([, value]) => value !== undefined && value !== null)
      .map(([name, value]) => [name, String(value)]),
  );
}

function parseResponse<Data>({ status, body }: UploadResponse): UploadResult<Data> {
  try {
    const data: unknown = JSON.parse(body);
    return status < 300 ? { data: data as Data } : { error: { status, data } };
  } catch (error) {
    return {
      error: { status: 'PARSING_ERROR', originalStatus: status, data: body, error: String(error) },
    };
  }
}

/** Sends a multipart request, which the generated client cannot do. */
export function postFile<Data>(
  path: string,
  file: LocalFile,
  fields: FormFields,
  controls: UploadControls,
): AppThunk<Promise<UploadResult<Data>>> {
  return async (dispatch, getState, { apiUrl, uploadFile }) => {
    const token = selectToken(getState()) ?? '';
    const request = { url: apiUrl + path, token, file, fileFieldName: 'file', ...controls };
    const result = await uploadFile({ ...request, fields: encodeFields(fields) }).then(
      parseResponse<Data>,
      (error): UploadResult<Data> => ({ error: { status: 'FETCH_ERROR', error: String(error) } }),
    );

    const isCurrentToken = token === selectToken(getState());
    if ('error' in result && result.error.status === 401 && isCurrentToken) {
      dispatch(tokenRefused({ code: getErrorCode(result.error) }));
    }
    return result;
  };
}

export type Loading<T> =
  | { status: 'loading'; value?: undefined }
  | { status: 'failed'; value?: undefined; retry: () => void }
  | { status: 'ready'; value: T };

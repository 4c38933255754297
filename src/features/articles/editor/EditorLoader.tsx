import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import type { ManagedArticle } from '@/api/types';
import { DetailScreen, QueryContent } from '@/components';

import { ArticleEditor } from './ArticleEditor';

type EditorLoaderProps<Data> = {
  title: string;
  draftKey: string;
  query: UseQueryResult<Data>;
  selectSource(data: Data): Partial<ManagedArticle>;
};

/** Shows the editor once `query` has the content that it starts from. */
export function EditorLoader<Data>({
  query,
  selectSource,
  ...editorProps
}: EditorLoaderProps<Data>): ReactElement {
  if (query.data !== undefined) {
    return <ArticleEditor {...editorProps} source={selectSource(query.data)} />;
  }
  return (
    <DetailScreen title={editorProps.title}>
      <QueryContent query={query} />
    </DetailScreen>
  );
}

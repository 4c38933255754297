import { screen } from '@testing-library/react-native';

import { createArticleTemplate } from '@test/fixtures/articles';
import { createUser } from '@test/fixtures/users';
import { pressControl, renderScreen } from '@test/renderScreen';

import { ArticleTemplatesScreen } from './ArticleTemplatesScreen';

it('opens the editor with a template that is named in the language of the user', async () => {
  await renderScreen(ArticleTemplatesScreen, {
    user: createUser('property_manager', { locale: 'de' }),
    stubs: { 'GET /article-templates': { items: [createArticleTemplate()] } },
  });

  await pressControl(/Wasserschaden/);

  expect(screen).toHavePathnameWithParams('/manage/articles/new?template=water-leak');
});

it('opens an empty editor when the templates cannot be loaded', async () => {
  await renderScreen(ArticleTemplatesScreen, {
    user: createUser('property_manager'),
    isOffline: true,
  });

  await pressControl(/Write your own/);

  expect(screen).toHavePathnameWithParams('/manage/articles/new');
});

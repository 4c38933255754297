package seed

import "context"

func (s *seeder) createArticles(context.Context) {}

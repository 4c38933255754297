package seed

import "context"

func (s *seeder) createDocuments(context.Context) {}

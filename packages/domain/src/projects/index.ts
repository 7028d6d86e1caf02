export * from './edit-milestones.ts';
export * from './edit-project.ts';
export * from './project-progress.ts';

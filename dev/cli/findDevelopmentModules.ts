import path from 'node:path';

const DEVELOPMENT_PATH_PATTERN =
  /^(dev|test)\/|(^|\/)node_modules\/(react-native-web|react-dom|sql\.js)\//;

/** Returns the project-relative `sourcePaths` that a release must not hold. */
export function findDevelopmentModules(
  sourcePaths: string[],
  projectDirectory: string,
): string[] {
  return sourcePaths
    .map(sourcePath =>
      path.relative(
        projectDirectory,
        path.resolve(projectDirectory, sourcePath),
      ),
    )
    .filter(relativePath => DEVELOPMENT_PATH_PATTERN.test(relativePath));
}

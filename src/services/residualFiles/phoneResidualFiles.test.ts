import { Directory, File, Paths } from 'expo-file-system';

import { phoneResidualFiles } from './phoneResidualFiles';

function createFile(...segments) {
  const file = new File(...segments);
  file.create({ intermediates: true, overwrite: true });
  return file;
}

test('archived and exported files are removed, and the files in use are kept', async () => {
  new Directory(Paths.document, 'SQLite').create({ idempotent: true });
  const residualFiles = [
    createFile(Paths.document, 'SQLite', 'yonday.db.archived-1'),
    createFile(Paths.document, 'photos.archived-1', 'a.jpg'),
    createFile(Paths.cache, 'shared', 'events.csv'),
  ];
  const keptFiles = [
    createFile(Paths.document, 'SQLite', 'yonday.db'),
    createFile(Paths.cache, 'Snapshots', 'launch.ktx'),
  ];

  await phoneResidualFiles.removeAll();

  expect([...residualFiles, ...keptFiles].filter((file) => file.exists)).toEqual(keptFiles);
});

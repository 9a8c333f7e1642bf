export { FileLinks, publicFileUrl, type MediaFile } from './file-links.service';
export { FilesModule } from './files.module';
export { Files } from './files.service';

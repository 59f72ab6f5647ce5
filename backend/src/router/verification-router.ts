import type { Context } from '../context';
import { listDocuments, sendDocument } from '../service/verification/documents';
import {
  addVehicle,
  changeVehicle,
  listVehicles,
  removeVehicle,
} from '../service/verification/vehicles';
import type { Serve } from './serve';

export function serveVerification(ctx: Context, serve: Serve): void {
  serve('listVehicles', ({ userId }) => listVehicles(ctx, userId));
  serve('addVehicle', ({ userId, input }) => addVehicle(ctx, userId, input));
  serve('changeVehicle', ({ userId, input }) => changeVehicle(ctx, userId, input));
  serve('removeVehicle', ({ userId, input }) => removeVehicle(ctx, userId, input.id));

  serve('listDocuments', ({ userId }) => listDocuments(ctx, userId));
  serve('sendDocument', ({ userId, input, photo }) => sendDocument(ctx, userId, input, photo));
}

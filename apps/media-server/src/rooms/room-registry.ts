import type { RoomDescriptor } from '@all-one/protocol';
import { Room, type RoomDependencies } from './room';

/** The rooms of this process. A room exists from its first join until it is reported empty. */
export class RoomRegistry {
  private readonly rooms = new Map<string, Room>();

  constructor(private readonly dependencies: RoomDependencies) {}

  findOrCreateRoom(descriptor: RoomDescriptor): Room {
    const { id } = descriptor;
    const room: Room =
      this.rooms.get(id) ??
      new Room(descriptor, this.dependencies, () => {
        if (this.rooms.get(id) === room) this.rooms.delete(id);
      });
    this.rooms.set(id, room);
    return room;
  }

  reportRooms(shouldReport: (room: Room) => boolean): void {
    for (const room of this.rooms.values()) {
      if (shouldReport(room)) room.scheduleReport();
    }
  }
}

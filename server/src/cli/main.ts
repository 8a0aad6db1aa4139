import { Command } from 'commander';

import { addInvitationCommands } from './invitation-commands';
import { addMemberCommands } from './member-commands';
import { addRecordCommands } from './record-commands';
import { runProgram } from './run-program';

const program = new Command('npm run cli -w server --').description(
	'Manage a Tare community. Reads the same settings as the service.',
);
addInvitationCommands(program);
addMemberCommands(program);
addRecordCommands(program, 'topics', 'topic');
addRecordCommands(program, 'posts', 'post');
addRecordCommands(program, 'replies', 'reply');
addRecordCommands(program, 'requests', 'request');

void runProgram(() => program.parseAsync());

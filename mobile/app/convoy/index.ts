export { AttachRouteScreen as ConvoyAttachRoute } from "./AttachRouteScreen";
export { InviteScreen as ConvoyInvite } from "./InviteScreen";
export { JoinConvoyScreen as JoinConvoy } from "./JoinConvoyScreen";
export { MembersScreen as ConvoyMembers } from "./MembersScreen";
export { NewConvoyScreen as NewConvoy } from "./NewConvoyScreen";
export { OptionsScreen as ConvoyOptions } from "./OptionsScreen";
export { VoiceScreen as ConvoyVoice } from "./VoiceScreen";

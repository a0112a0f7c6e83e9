// The native side of a phone. Each mock follows its library's Swift and Kotlin; the libraries' JavaScript is real.
import "./audio";
import "./bluetooth";
import "./car";
import "./crashlytics";
import "./engine";
import "./exchange";
import "./location";
import "./networking";
import "./notifications";
import "./storage";
import "./system";
import "./views";

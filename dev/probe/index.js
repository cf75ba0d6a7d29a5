require("@babel/register");

require("./probe").runProbe();
